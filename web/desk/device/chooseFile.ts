type FileFilter = {accept?: string; capture?: 'environment'};

export function chooseFile(filter: FileFilter = {}): Promise<File | null> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, filter);
  // Safari on iOS sends no events to an input that is outside the page.
  document.body.append(input);

  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
