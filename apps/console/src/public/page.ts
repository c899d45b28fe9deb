// The public pages open on a stranger's phone, often over a poor link, so they do without React.
import '@fontsource-variable/overpass/index.css';
import './page.css';
import { createClient, setRealTimer } from '@field-agent/contract/client';

type Child = Node | string | false | null | undefined;

export const client = createClient('', { fetch: (url, init) => fetch(url, init), setTimer: setRealTimer });

/** An element. Strings become text, never markup. */
export function el<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  fill(element, ...children);
  return element;
}

export function fill(parent: Element, ...children: Child[]): void {
  parent.replaceChildren(...children.flatMap((child) => child || []));
}

export function sign(tone: 'green' | 'blue' | 'red', title: string, ...lines: Child[]): HTMLElement {
  return el('div', { class: `sign ${tone}` }, el('h1', {}, title), ...lines.map((line) => line && el('p', {}, line)));
}

export function button(kind: 'main' | 'other', href: string, label: string): HTMLElement {
  return el('a', { class: `button ${kind}`, href }, label);
}

export function warning(text: string): HTMLElement {
  return el('p', { class: 'warning', role: 'alert' }, text);
}
