// The built-in sounds, as samples. Each pattern divides the length evenly and dies away, so the loop has no seam.

export const SAMPLE_RATE = 16_000;
const SECONDS = 24;
const PEAK = 0.97;

/** The level of a sound `time` seconds into its pattern. */
type Voice = (time: number) => number;

const sine = (cycles: number): number => Math.sin(2 * Math.PI * cycles);

/** Odd harmonics carry on a phone's small speaker. */
const reed = (cycles: number): number => sine(cycles) + sine(3 * cycles) / 3 + sine(5 * cycles) / 6;

/** 1 between 0 and `length`, with ramps too short to hear but long enough not to click. */
const gate = (time: number, length: number): number =>
  Math.max(0, Math.min(1, time / 0.006, (length - time) / 0.012));

function melody(pitches: number[], step: number, note: (pitch: number, time: number) => number): Voice {
  return (time) => pitches.reduce((sum, pitch, index) => sum + note(pitch, time - index * step), 0);
}

function bell(pitch: number, time: number): number {
  if (time < 0) return 0;
  const strike = sine(pitch * time) + 0.6 * sine(2 * pitch * time) + 0.35 * sine(2.76 * pitch * time);
  return strike * Math.exp(-3 * time) * gate(time, 0.85);
}

const beep = (length: number) => (pitch: number, time: number) => reed(pitch * time) * gate(time, length);

const siren: Voice = (time) => {
  const sweep = (330 / (2 * Math.PI * 0.75)) * sine(0.75 * time - 0.25);
  return reed(920 * time + sweep) * gate(time, 2.7);
};

const PATTERNS: Record<string, { seconds: number; voice: Voice; drive: number }> = {
  bells: { seconds: 3, drive: 1.8, voice: melody([1319, 1047, 1175, 784, 784, 1175, 1319, 1047], 0.3, bell) },
  pulse: { seconds: 1, drive: 1.2, voice: melody([1480, 1480, 1480, 1480], 0.16, beep(0.11)) },
  climb: {
    seconds: 2,
    drive: 1.2,
    voice: melody([523, 659, 784, 1047, 659, 784, 1047, 1319], 0.2, beep(0.18)),
  },
  siren: { seconds: 3, drive: 1.2, voice: siren },
};

export function synthesiseSounds(): Record<string, Int16Array> {
  const sounds = Object.entries(PATTERNS).map(([name, { seconds, voice, drive }]) => {
    const levels = Float64Array.from({ length: seconds * SAMPLE_RATE }, (_, index) =>
      Math.tanh(drive * voice(index / SAMPLE_RATE)),
    );
    const gain = (PEAK * 32767) / levels.reduce((peak, level) => Math.max(peak, Math.abs(level)), 0);
    const samples = Int16Array.from({ length: SECONDS * SAMPLE_RATE }, (_, index) =>
      Math.round(gain * (levels[index % levels.length] ?? 0)),
    );
    return [name, samples] as const;
  });
  return Object.fromEntries(sounds);
}
