export function useImageUploads(): void {}
