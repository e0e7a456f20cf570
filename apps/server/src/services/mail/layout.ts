/** Renders one mail body as plain text and as HTML. Every value is escaped for HTML. */
import type { LabeledValue } from '@planeside/domain/requestText';
import escapeHtml from 'escape-html';

interface MailSection {
  title: string;
  rows: LabeledValue[];
}

export interface MailBody {
  heading: string;
  paragraphs: string[];
  sections?: MailSection[];
}

function renderSectionText({ title, rows }: MailSection): string {
  // Indenting continuation lines keeps a user's text from passing for another row.
  const lines = rows.map(({ label, value }) => `${label}: ${value.replace(/\r\n?|\n/g, '\n    ')}`);
  return [title.toUpperCase(), ...lines].join('\n');
}

function renderSectionHtml({ title, rows }: MailSection): string {
  const cellStyle = 'padding:6px 12px 6px 0;border-top:1px solid #e2e8f0;vertical-align:top';
  const tableRows = rows.map(
    ({ label, value }) =>
      `<tr><td style="${cellStyle};width:130px;color:#5b6b82">${escapeHtml(label)}</td>` +
      `<td style="${cellStyle};white-space:pre-wrap"><b>${escapeHtml(value)}</b></td></tr>`,
  );
  return (
    `<h2 style="margin:24px 0 6px;font-size:12px;color:#5b6b82">${escapeHtml(title.toUpperCase())}</h2>` +
    `<table style="width:100%;border-collapse:collapse">${tableRows.join('')}</table>`
  );
}

export function renderMailBody({ heading, paragraphs, sections = [] }: MailBody): {
  text: string;
  html: string;
} {
  const filledSections = sections.filter((section) => section.rows.length > 0);
  return {
    text: [heading, ...paragraphs, ...filledSections.map(renderSectionText)].join('\n\n'),
    html: [
      '<div style="max-width:600px;font:14px/20px Helvetica,Arial,sans-serif;color:#1e293b">',
      '<h1 style="margin:0;padding:16px;border-bottom:3px solid #f59e0b;background:#1e3a5f;color:#fff;font-size:18px">',
      `${escapeHtml(heading)}</h1>`,
      ...paragraphs.map((paragraph) => `<p style="white-space:pre-wrap">${escapeHtml(paragraph)}</p>`),
      ...filledSections.map(renderSectionHtml),
      '</div>',
    ].join(''),
  };
}
