import type { FileService, PickedFile, ShareService, TextFile } from '../src/services/files';

function downloadUrl(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

function downloadText(fileName: string, text: string, mimeType: string): void {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  downloadUrl(fileName, url);
  URL.revokeObjectURL(url);
}

function downloadFile({ fileName, text, mimeType }: TextFile): void {
  downloadText(fileName, text, mimeType);
}

/** Downloads stand in for the share sheet. */
export const browserShareService: ShareService = {
  shareText: async (text) => downloadText('game.txt', text, 'text/plain'),
  shareFile: async (file) => downloadFile(file),
  async shareView({ view, fileName, pixelWidth }) {
    const { default: renderToCanvas } = await import('html2canvas-pro');
    // With react-native-web, a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await renderToCanvas(element, {
      scale: pixelWidth / element.offsetWidth,
      logging: false,
      backgroundColor: getComputedStyle(element).backgroundColor,
      // A canvas cannot draw tabular figures, so the copy is laid out without them.
      onclone: (_document, copy) =>
        copy
          .querySelectorAll('div')
          .forEach((text) => text.style.setProperty('font-variant', 'normal')),
    });
    downloadUrl(fileName, canvas.toDataURL('image/png'));
  },
};

function createPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readText: () => file.text(),
    readPrefix: (byteCount) => file.slice(0, byteCount).text(),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file) : null);
    });
    input.click();
  });
}

export const browserFileService: FileService = {
  async saveFile(file) {
    downloadFile(file);
    return true;
  },
  pickFile,
};
