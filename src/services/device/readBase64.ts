import {Refusal} from '../../domain/refusal';

export function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onloadend = () => {
      const {result, error} = reader;
      if (typeof result === 'string') resolve(result.split(',')[1] ?? '');
      else reject(new Refusal('file_unreadable', {cause: error}));
    };
    reader.readAsDataURL(blob);
  });
}
