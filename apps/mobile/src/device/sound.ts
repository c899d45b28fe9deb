import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import requestChime from '../../assets/request.wav';
import updateChime from '../../assets/update.wav';
import { i18n } from '../i18n';

export type Signal = 'request' | 'update';

/** In Android's form: milliseconds of pause and of buzz, in turn. */
export const VIBRATIONS: Record<Signal, number[]> = { request: [0, 200, 100, 200, 100, 700], update: [0, 400] };

const CHIMES: Record<Signal, number> = { request: requestChime, update: updateChime };

const players: Partial<Record<Signal, AudioPlayer>> = {};

function vibrate(pattern: number[]): void {
  Vibration.vibrate(
    Platform.select({
      android: pattern,
      // An iPhone's buzz has one length, so it takes only the time from each to the next.
      ios: pattern.filter((_, index) => index % 2 === 0).map((pause) => pause && pause + 400),
      default: pattern.slice(1),
    }),
  );
}

/** Plays as media, which reaches a Bluetooth helmet and is heard in silent mode, over any music or directions. */
export async function chime(signal: Signal): Promise<void> {
  vibrate(VIBRATIONS[signal]);
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = (players[signal] ??= createAudioPlayer(CHIMES[signal]));
  await player.seekTo(0);
  player.play();
}

/** Waits its turn behind what is being said. */
export function speak(text: string): void {
  Speech.speak(text, { language: i18n.language, useApplicationAudioSession: false });
}

export async function silence(): Promise<void> {
  Vibration.cancel();
  players.request?.pause();
  await Speech.stop();
}
