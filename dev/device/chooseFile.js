export function chooseFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      accept,
      onchange: () => resolve(input.files[0] ?? null),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

export async function bytesOf(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}
