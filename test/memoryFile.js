// Stands in for the files adapter's `create`. The file keeps what was appended as `pieces`.
export async function createMemoryFile({ name, mimeType }) {
  const file = { name, mimeType, path: `/files/${name}`, pieces: [] };
  return { file, append: async piece => file.pieces.push(piece) };
}

export const bytesOfFile = ({ pieces }) =>
  Buffer.concat(pieces.map(piece => Buffer.from(piece)));
