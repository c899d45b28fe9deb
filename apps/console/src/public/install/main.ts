import type { Business, ReplyOf, SupportInfo } from '@field-agent/contract';
import { button, client, el, fill, sign, warning } from '../page.ts';
import { TEXTS } from './texts.ts';

type AppLinks = ReplyOf<'GET /app-links'>;

const JOIN_LINK = `fieldagent://join?server=${encodeURIComponent(location.origin)}`;
const WEB_APP = '/app/';
const DELETION_ID = 'delete-account';

/** The system of the phone in hand, or both on a computer. */
function platforms(): (keyof AppLinks)[] {
  const { userAgent, maxTouchPoints } = navigator;
  if (userAgent.includes('Android')) return ['android'];
  // An iPad calls itself a Mac.
  return userAgent.includes('Mac OS X') && maxTouchPoints > 0 ? ['ios'] : ['ios', 'android'];
}

const quiet = (text: string): HTMLElement => el('p', { class: 'quiet' }, text);
const step = (title: string, ...content: HTMLElement[]): HTMLElement => el('li', {}, el('h2', {}, title), ...content);

function lane(...steps: HTMLElement[]): HTMLElement {
  return el('ol', { class: 'lane' }, ...steps, step(TEXTS.logIn, quiet(TEXTS.howToLogIn)));
}

/** The native app leads where the business has published one for this phone, and the web app otherwise. */
function waysIn(links: AppLinks): HTMLElement[] {
  const howToAdd = platforms().map((platform) => quiet(TEXTS.howToAdd[platform]));
  const stores = platforms().flatMap((platform) =>
    links[platform] ? button('other', links[platform], TEXTS.getApp[platform]) : [],
  );
  if (stores.length === 0) {
    return [
      lane(step(TEXTS.openInBrowser, button('main', WEB_APP, TEXTS.openWebApp)), step(TEXTS.addToHome, ...howToAdd)),
      button('other', JOIN_LINK, TEXTS.nativeInstead),
    ];
  }
  return [
    lane(step(TEXTS.install, ...stores), step(TEXTS.connect, button('main', JOIN_LINK, TEXTS.openApp))),
    el('section', { class: 'ruled' }, button('other', WEB_APP, TEXTS.webInstead), ...howToAdd),
  ];
}

function deletion({ email, phone }: SupportInfo): HTMLElement {
  const { title, how, kept, ask, askAt } = TEXTS.deletion;
  const contact = email || phone;
  return el(
    'details',
    { id: DELETION_ID, class: 'folded', ...(location.hash === `#${DELETION_ID}` && { open: '' }) },
    el('summary', {}, title),
    el('p', {}, how),
    contact
      ? el('p', {}, askAt, el('a', { href: `${email ? 'mailto' : 'tel'}:${contact}` }, contact))
      : el('p', {}, ask),
    el('p', {}, kept),
  );
}

function show({ name, support }: Business, links: AppLinks): void {
  document.title = TEXTS.title(name);
  fill(
    main,
    sign('green', TEXTS.title(name), TEXTS.subtitle),
    !isSecureContext && warning(TEXTS.insecure),
    ...waysIn(links),
    el('div', { class: 'ruled' }, quiet(TEXTS.serverAddress), el('strong', { class: 'address' }, location.origin)),
    deletion(support),
  );
  main.querySelector('[open]')?.scrollIntoView();
}

const main = document.body.appendChild(el('main', {}, quiet(TEXTS.loading)));
const [business, links] = await Promise.all([client('GET /business', {}), client('GET /app-links', {})]);
if (business.kind === 'ok' && links.kind === 'ok') show(business.value, links.value);
else fill(main, warning(TEXTS.offline));
