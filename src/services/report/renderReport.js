import { html } from "./html";
import { renderItem } from "./renderItem";
import { renderSummary } from "./renderSummary";
import { buildReportStyles } from "./reportStyles";

/** Returns the HTML of one part. `summary` is null for every part but the first. */
export function renderReport({ title, partLabel, summary, itemContents }, context) {
  const subtitle = [`Prepared on ${context.formatDate(context.today)} with Nameplate`, partLabel];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${buildReportStyles(context.page)}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p class="muted">${subtitle.filter(Boolean).join(" · ")}</p>
        </header>
        ${summary && renderSummary(summary, context)}
        ${itemContents.map((content) => renderItem(content, context))}
      </body>
    </html>`.markup;
}
