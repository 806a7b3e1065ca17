const chooseFiles = maxCount =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.onchange = () =>
      resolve([...input.files].slice(0, maxCount).map(URL.createObjectURL));
    input.oncancel = () => resolve([]);
    input.click();
  });

export default {
  takePhoto: () => chooseFiles(1),
  choosePhotos: chooseFiles,
};
