const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return String(value || '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except nested templates, and omits falsy values. The
 * result's `markup` is the HTML text.
 */
export function html(strings, ...values) {
  return new HtmlFragment(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
