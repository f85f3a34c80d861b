export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
  playWarning(): void;
}
