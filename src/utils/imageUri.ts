/** Decoders go by the bytes, so this also shows a picked PNG. */
export const imageUri = (base64: string) => `data:image/jpeg;base64,${base64}`;
