const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

export function render(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (value?.markup instanceof Markup) {
    return value.markup.source;
  }
  if (typeof value === 'number') {
    return String(value);
  }
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  return (value || '').replace(/[&<>"']/g, character => ENTITIES[character]);
}

// The only way to make markup, so whatever else is put into a template comes out as text.
// Lists are joined, a block {height, markup} gives its markup, and null, undefined and false leave nothing.
export function html(strings, ...values) {
  let source = strings[0];
  for (let index = 0; index < values.length; index += 1) {
    source += render(values[index]) + strings[index + 1];
  }
  return new Markup(source);
}

// Prettier formats a template by its tag's name.
export const css = html;
