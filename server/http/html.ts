import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` tag makes it. */
export interface Html {
  readonly markup: string;
}

type Insert = string | number | Html | Html[];

function toMarkup(insert: Insert): string {
  if (Array.isArray(insert)) {
    return insert.map(toMarkup).join('');
  }
  return typeof insert === 'object' ? insert.markup : escapeHtml(`${insert}`);
}

/** A template in which inserted text stays text. */
export function html(parts: TemplateStringsArray, ...inserts: Insert[]): Html {
  return {markup: String.raw({raw: parts}, ...inserts.map(toMarkup))};
}

// Styles are inline because mail programs drop style sheets.
const BODY_STYLE =
  'margin:0;padding:32px 16px;min-height:100vh;box-sizing:border-box;' +
  'font:16px/1.5 system-ui,sans-serif;color:#14171A;' +
  'background:#EAF8FF linear-gradient(135deg,#FFFFFF,#B1F0F7)';
const CARD_STYLE =
  'max-width:420px;margin:0 auto;padding:24px;border-radius:10px;' +
  'background:#FFFFFF;box-shadow:0 2px 5px rgba(0,0,0,0.14)';
export const BUTTON_STYLE =
  'display:block;box-sizing:border-box;width:100%;padding:14px;border:0;' +
  'border-radius:10px;background:#133E87;color:#FFFFFF;font:inherit;' +
  'font-weight:700;text-align:center;text-decoration:none';

export function linkButton(label: string, url: string): Html {
  return html`<p><a href="${url}" style="${BUTTON_STYLE}">${label}</a></p>`;
}

/** A whole page or mail in the app's look. */
export function page(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="${BODY_STYLE}">
        <div role="main" style="${CARD_STYLE}">
          <p style="margin:0;color:#133E87;font-weight:700">Stridekin</p>
          <h1 style="margin:8px 0 16px;font-size:24px">${title}</h1>
          ${content}
        </div>
      </body>
    </html>`.markup;
}
