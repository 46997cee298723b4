import escapeHtml from 'escape-html';
import { Router } from 'express';
import type { Config } from '../config';
import { privacyText, termsText, type Sections } from './texts';

const STYLE = `
  :root { color-scheme: dark; }
  body { margin: 0; color: #fff; font: 1rem/1.55 Inter, system-ui, sans-serif;
    background: #0b0b0c linear-gradient(rgba(224, 49, 49, 0.6), transparent 160px) no-repeat; }
  main { max-width: 40rem; margin: auto; padding: 24px 20px 48px; overflow-wrap: anywhere; }
  a { display: inline-block; padding: 10px 0; color: #fff; font-weight: 600; }
  h1 { margin: 16px 0 32px; font-size: 2rem; }
  h2 { margin: 32px 0 8px; color: #ff6b6b; font-size: 0.8rem; letter-spacing: 0.1em; text-transform: uppercase; }
  p { margin: 0 0 12px; }`;

function page(title: string, sections: Sections): string {
  const body = Object.entries(sections).flatMap(([heading, paragraphs]) => [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
  ]);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Habit Dashboard</title>
<style>${STYLE}</style>
<main>
<a href="/">Habit Dashboard</a>
<h1>${title}</h1>
${body.join('\n')}
</main>
</html>`;
}

export function serveLegalPages(config: Config): Router {
  const privacy = page('Privacy', privacyText(config));
  const terms = page('Terms', termsText(config));
  return Router()
    .get('/privacy', (_request, response) => response.send(privacy))
    .get('/terms', (_request, response) =>
      config.TERMS_URL ? response.redirect(config.TERMS_URL) : response.send(terms),
    );
}
