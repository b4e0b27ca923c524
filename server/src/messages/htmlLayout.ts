import { palette } from '@hoofway/core';
import { html, type Html } from './html';
import type { Fact, MessageCopy, MessageLinks } from './messageCopy';

// Mail clients drop style sheets and web fonts, so the layout uses tables and inline styles.
const FONT_FAMILY = "Manrope, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

function getTextStyle(sizePx: number, weight: number, color: string): string {
  return `margin:0;font-family:${FONT_FAMILY};font-size:${sizePx}px;font-weight:${weight};line-height:1.4;color:${color};`;
}

function getLabelStyle(color: string): string {
  return `${getTextStyle(12, 800, color)}letter-spacing:1.2px;text-transform:uppercase;`;
}

const BODY_STYLE = getTextStyle(16, 500, palette.textPrimary);
const NOTE_STYLE = getTextStyle(14, 500, palette.textSecondary);
const CARD_STYLE = `background:${palette.card};border:1px solid ${palette.border};border-radius:16px;`;

const HEADER_STYLES = {
  alarm: { box: `background:${palette.alarm};border-radius:16px;`, label: palette.textPrimary },
  caution: { box: CARD_STYLE, label: palette.caution },
  neutral: { box: CARD_STYLE, label: palette.accent },
};

function renderBlock(style: string, content: Html): Html {
  return html`<tr>
    <td style="padding-top:12px"><div style="${style}">${content}</div></td>
  </tr>`;
}

function renderHeader({ tone, label, headline, paragraphs }: MessageCopy): Html {
  const style = HEADER_STYLES[tone];
  const headlineStyle = `${getTextStyle(28, 800, palette.textPrimary)}line-height:1.2;padding-top:8px`;
  return renderBlock(
    `${style.box}padding:24px 20px`,
    html`<p style="${getLabelStyle(style.label)}">${label}</p>
      <h1 style="${headlineStyle}">${headline}</h1>
      ${paragraphs.map((text) => html`<p style="${BODY_STYLE}padding-top:12px">${text}</p>`)}`,
  );
}

function renderButton(label: string, url: string): Html {
  const style = `${getTextStyle(18, 800, palette.background)}display:block;padding:16px;text-align:center;text-decoration:none`;
  return renderBlock(
    `background:${palette.accent};border-radius:999px`,
    html`<a href="${url}" style="${style}">${label}</a>`,
  );
}

function renderFact({ label, value, note }: Fact): Html {
  return html`<div style="padding:10px 0">
    <p style="${getLabelStyle(palette.textSecondary)}">${label}</p>
    <p style="${getTextStyle(18, 700, palette.textPrimary)}">${value}</p>
    ${note && html`<p style="${NOTE_STYLE}">${note}</p>`}
  </div>`;
}

function renderAdvice({ title, steps }: NonNullable<MessageCopy['advice']>): Html {
  return renderBlock(
    `${CARD_STYLE}padding:20px`,
    html`<h2 style="${getLabelStyle(palette.textSecondary)}">${title}</h2>
      <ol style="${BODY_STYLE}padding:0 0 0 22px">
        ${steps.map((step) => html`<li style="padding-top:8px">${step}</li>`)}
      </ol>`,
  );
}

function renderFooter(footer: string, unsubscribeUrl: string): Html {
  return renderBlock(
    'padding:8px 4px',
    html`<p style="${getTextStyle(14, 500, palette.textMuted)}">
      ${footer} <a href="${unsubscribeUrl}" style="color:${palette.textSecondary}">Unsubscribe</a>
    </p>`,
  );
}

export function renderHtml(copy: MessageCopy, footer: string, links: MessageLinks): string {
  const { subject, linkLabel, facts, advice } = copy;
  const blocks = [
    renderHeader(copy),
    linkLabel && links.watchUrl && renderButton(linkLabel, links.watchUrl),
    renderBlock(`${CARD_STYLE}padding:10px 20px`, html`${facts.map(renderFact)}`),
    advice && renderAdvice(advice),
    renderFooter(footer, links.unsubscribeUrl),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;background:${palette.background}">
        <div style="padding:20px 16px;background:${palette.background}">
          <table
            role="presentation"
            align="center"
            cellpadding="0"
            cellspacing="0"
            style="width:100%;max-width:520px;table-layout:fixed;overflow-wrap:break-word"
          >
            <tr>
              <td style="${getTextStyle(20, 800, palette.accent)}padding:0 4px">Hoofway</td>
            </tr>
            ${blocks}
          </table>
        </div>
      </body>
    </html>`.markup;
}
