import { readableOn } from '@dormer/domain';
import escape from 'escape-html';
import type { Mail } from '../adapters/mail.adapter';
import type { CompanyContext, Context } from '../context';
import { logoUrl, portalUrl, teamAppUrl } from '../utils/addresses';

/** Everything here is plain text. The layout escapes it. */
export interface Letter extends Pick<Mail, 'to' | 'subject' | 'attachments'> {
  heading?: string;
  paragraphs: string[];
  code?: string;
  rows?: { label: string; value: string; strong?: boolean }[];
  /** `path` is inside the team app or the portal, whichever the letter is for. */
  button?: { label: string; path: string };
  footnote?: string;
}

interface Letterhead {
  name: string;
  color: string;
  logo: string | null;
  site: string;
}

export const teamLetter = (ctx: Context, letter: Letter) =>
  compose({ name: 'Dormer', color: '#1976D2', logo: null, site: teamAppUrl(ctx) }, letter);

/** A client sees the company's name, logo and colour, and never ours. */
export const clientLetter = (ctx: CompanyContext, letter: Letter): Mail => ({
  ...compose(
    {
      name: ctx.company.name,
      color: readableOn('#ffffff', ctx.company.brandColor),
      logo: logoUrl(ctx),
      site: portalUrl(ctx),
    },
    letter,
  ),
  replyTo: ctx.company.contactEmail ?? undefined,
});

function compose(head: Letterhead, letter: Letter): Mail {
  const { to, subject, attachments } = letter;
  return {
    to,
    subject,
    attachments,
    fromName: head.name,
    text: asText(head, letter),
    html: asHtml(head, letter),
  };
}

function asText(head: Letterhead, { paragraphs, code, rows, button, footnote }: Letter) {
  return [
    ...paragraphs,
    code,
    rows?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    button && `${button.label}: ${head.site}${button.path}`,
    footnote,
    head.name,
  ]
    .filter(Boolean)
    .join('\n\n');
}

const withBreaks = (text: string) => escape(text).replaceAll('\n', '<br>');

function rowHtml({ label, value, strong }: NonNullable<Letter['rows']>[number]) {
  const cell = `padding:8px 0;border-top:1px solid #eeeeee;vertical-align:top;font-weight:${strong ? 700 : 400}`;
  return `<tr><td style="${cell};word-break:break-word">${withBreaks(label)}</td><td align="right" style="${cell};padding-left:16px">${withBreaks(value)}</td></tr>`;
}

function asHtml(head: Letterhead, letter: Letter) {
  const { subject, heading = subject, paragraphs, code, rows, button, footnote } = letter;
  const blocks = [
    head.logo && `<img src="${escape(head.logo)}" alt="" height="48" style="margin-bottom:8px">`,
    `<div style="font-size:18px;font-weight:700;color:${head.color}">${escape(head.name)}</div>`,
    `<h1 style="font-size:22px;line-height:1.3;margin:24px 0 16px">${escape(heading)}</h1>`,
    ...paragraphs.map((text) => `<p style="margin:0 0 12px">${withBreaks(text)}</p>`),
    code && `<p style="font-size:32px;font-weight:700;letter-spacing:4px">${escape(code)}</p>`,
    rows &&
      `<table width="100%" cellspacing="0" style="margin:16px 0">${rows.map(rowHtml).join('')}</table>`,
    button &&
      `<p style="margin:24px 0"><a href="${escape(head.site + button.path)}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:${head.color};color:#ffffff;font-weight:600;text-decoration:none">${escape(button.label)}</a></p>`,
    footnote && `<p style="margin:0;font-size:14px;color:#616161">${withBreaks(footnote)}</p>`,
  ];
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="margin:0;padding:16px;background:#fafafa;color:#212121;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:24px;border-radius:12px;border-top:4px solid ${head.color};background:#ffffff;overflow-wrap:break-word">
${blocks.filter(Boolean).join('\n')}
</div></body></html>`;
}
