// Counts every tap, the one on a file in the system's picker too.
export function thumbOn({ page, screen }) {
  const thumb = {
    taps: 0,
    async tap(name, role = 'button') {
      thumb.taps += 1;
      await screen.getByRole(role, { name, exact: true }).click();
    },
    async chooseFile(name, buffer) {
      const chooser = page.waitForEvent('filechooser');
      await thumb.tap('Choose file');
      thumb.taps += 1;
      await (
        await chooser
      ).setFiles({ name, mimeType: 'application/octet-stream', buffer });
    },
    async openFiles() {
      await thumb.tap(/Assets/, 'tab');
      await thumb.tap('Import and export');
    },
  };
  return thumb;
}

export async function signInWith(records, { cloud, phone }) {
  const admin = await cloud.createAdmin();
  await cloud.seed(admin, records);
  await phone.signIn(admin);
  return admin;
}
