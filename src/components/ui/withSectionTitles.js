// A <List>'s data: the items, with a section's title wherever `titleOf(item, index)` changes.
export function withSectionTitles(items, titleOf) {
  const data = [];
  let current = null;
  items.forEach((item, index) => {
    const sectionTitle = titleOf(item, index);
    if (sectionTitle && sectionTitle !== current) {
      data.push({ id: `before ${item.id}`, sectionTitle });
    }
    current = sectionTitle;
    data.push(item);
  });
  return data;
}
