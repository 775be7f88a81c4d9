const HAND_OVER = {
  share: (file, { sharing }) => sharing.shareFile(file),
  mail: (file, { sharing }, mail, onCopied) =>
    sharing.composeMail({ file, ...mail }, onCopied),
  print: (file, { printer }) => printer.print(file),
  save: (file, { files }) => files.save(file),
};

// Hands the report to the system: as a PDF, or its summary as a text message.
// Only a save has an outcome that both platforms report. `onCopied` hears of a recipient to be pasted.
export async function deliverReport(way, report, device, onCopied) {
  const { html, name, paper, mail, text } = report;
  if (way === 'text') {
    await device.sharing.composeText(text, onCopied);
    return { saved: false };
  }
  const file = await device.files.makePdf({ html, name, paper });
  const outcome = await HAND_OVER[way](file, device, mail, onCopied);
  return { saved: way === 'save' && outcome };
}
