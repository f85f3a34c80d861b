const HONORIFIC_PATTERN = /(님|씨)$/;

export function appendHonorific(name: string): string {
  return HONORIFIC_PATTERN.test(name) ? name : `${name}님`;
}
