import { AppState } from 'react-native';
import { preferences } from '../../device/preferences';
import { chime, type Signal, silence, speak } from '../../device/sound';

const SPEECH = 'speech';
const CHIME_LASTS: Record<Signal, number> = { request: 1500, update: 700 };

export function isSpeechOn(): boolean {
  return preferences.get(SPEECH) === 'on';
}

export function setSpeechOn(on: boolean): void {
  preferences.set(SPEECH, on ? 'on' : 'off');
}

/** Chimes and vibrates, then says the words if the agent wants speech. Returns the way to cut it short. */
export function announce(signal: Signal, words: string): () => void {
  chime(signal).catch(console.warn);
  function say(): void {
    if (isSpeechOn()) speak(words);
  }
  let speaking: ReturnType<typeof setTimeout> | undefined;
  // Android's timers sleep in the background.
  if (AppState.currentState === 'background') say();
  else speaking = setTimeout(say, CHIME_LASTS[signal]);
  return () => {
    clearTimeout(speaking);
    silence().catch(console.warn);
  };
}
