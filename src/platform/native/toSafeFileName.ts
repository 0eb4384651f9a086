/** Replaces the characters that a file system or a file URI reserves. Names can hold user text. */
export function toSafeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|#%\u0000-\u001f]/g, '-');
}
