/** Opens the browser's file chooser. Resolves to an empty array if the user cancels. */
export function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = isMultiple;
  input.hidden = true;
  document.body.append(input);

  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}
