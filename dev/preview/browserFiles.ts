import type {NamedFile, SharedFile} from '../fakes/SimulatedPhone';

export const readBrowserFile = async (file: File): Promise<NamedFile> => ({
  name: file.name,
  bytes: new Uint8Array(await file.arrayBuffer()),
});

/** Stands in for the phone's document picker. */
export const chooseFiles = (): Promise<NamedFile[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Promise.all([...(input.files ?? [])].map(readBrowserFile)));
    input.click();
  });

/** Stands in for the phone's share sheet. */
export const downloadFile = ({name, bytes, mimeType}: SharedFile): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType}));
  link.download = name;
  link.click();
};
