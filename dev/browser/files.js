const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const pickPhoto = async () => {
  const file = await chooseFile('image/*');
  return file && { file, uri: URL.createObjectURL(file) };
};

export const pickDocument = async () => {
  const file = await chooseFile('');
  return file && { name: file.name, content: file };
};

export const downloadFile = async ({ fileName, content }) => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
};
