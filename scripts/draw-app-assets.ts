// Makes the app's icons and chimes. They are committed: run `node scripts/draw-app-assets.ts` after a change here.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE } from './programs.ts';

const [GREEN, YELLOW, WHITE] = ['#00553A', '#FFD21F', '#FFFFFF'];

/** A road that bears right, as on a direction sign, around the origin of a square of 100. */
function arrow(scale: number, colour = YELLOW): string {
  return `<path transform="scale(${scale})" d="M-17 31V16Q-17 8 -11 2L18 -27M-8 -29H20V-1" fill="none"
    stroke="${colour}" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const ground = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;
const keyline = `<rect x="-43" y="-43" width="86" height="86" rx="16" fill="none" stroke="${WHITE}" stroke-width="2.5"/>`;
const sign = (radius: number): string => ground(radius) + keyline + arrow(0.85);

const PICTURES: [file: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, sign(0)],
  ['assets/splash.png', 512, sign(22)],
  // A launcher may cut away all but the middle 61%.
  ['assets/adaptive-icon.png', 1024, arrow(0.6)],
  ['assets/notification-icon.png', 96, arrow(1.25, WHITE)],
  ['public/icon-192.png', 192, sign(22)],
  ['public/icon-512.png', 512, ground(0) + arrow(0.8)],
];

for (const [file, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(join(MOBILE, file));
}

const SAMPLES_PER_SECOND = 22_050;

type Note = [startSeconds: number, hertz: number];

function bell([start, hertz]: Note, seconds: number): number {
  const age = seconds - start;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  return Math.min(age / 0.005, 1) * Math.exp(-9 * age) * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

/** Mono 16-bit PCM, which both systems take as a notification's sound. */
function wave(notes: Note[], seconds: number): Buffer {
  const levels = Array.from({ length: Math.round(seconds * SAMPLES_PER_SECOND) }, (_, index) =>
    notes.reduce((sum, note) => sum + bell(note, index / SAMPLES_PER_SECOND), 0),
  );
  const peak = Math.max(...levels.map(Math.abs));
  const samples = Buffer.from(Int16Array.from(levels, (level) => (level / peak) * 31_000).buffer);
  const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const halves = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
  const chunk = (name: string, ...parts: Buffer[]): Buffer =>
    Buffer.concat([Buffer.from(name), words(Buffer.concat(parts).length), ...parts]);
  const format = chunk('fmt ', halves(1, 1), words(SAMPLES_PER_SECOND, 2 * SAMPLES_PER_SECOND), halves(2, 16));
  return chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', samples));
}

// High notes carry over wind and engine. A request rises, twice; a change falls.
const rising = (start: number): Note[] => [1175, 1480, 1976].map((hertz, index) => [start + index * 0.13, hertz]);
const falling = [1480, 988].map((hertz, index): Note => [index * 0.18, hertz]);
writeFileSync(join(MOBILE, 'assets/request.wav'), wave([...rising(0), ...rising(0.65)], 1.5));
writeFileSync(join(MOBILE, 'assets/update.wav'), wave(falling, 0.7));
