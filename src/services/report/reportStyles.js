import { SafeHtml } from "./html";

/** Sizes are in points. Both paper sizes leave at least 690 points of height for one block. */
export function buildReportStyles({ width, height, margin }) {
  return new SafeHtml(`
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt;
      @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #5b666d; } }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: #11181c; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
      overflow-wrap: anywhere; word-break: break-word; }
    header { border-bottom: 2pt solid #096c8e; padding-bottom: 8pt; margin-bottom: 14pt; }
    h1 { margin: 0; font-size: 22pt; }
    h2 { margin: 18pt 0 4pt; font-size: 12pt; }
    h3 { margin: 0 0 5pt; font-size: 12pt; }
    p { margin: 3pt 0 0; }
    table { width: 100%; border-collapse: collapse; }
    th { color: #5b666d; font-weight: normal; text-align: left; }
    th, td { vertical-align: top; }
    .muted, figcaption { color: #5b666d; font-size: 8.5pt; }
    .block, tr { break-inside: avoid; page-break-inside: avoid; }

    .summary { break-after: page; page-break-after: always; }
    .figures td { padding: 10pt 12pt; background: #e0f1f7; }
    .figures strong { display: block; font-size: 16pt; }
    .groups th, .groups td { padding: 4pt 0 4pt 10pt; border-bottom: 0.5pt solid #c9d2d8; }
    .groups th:first-child, .groups td:first-child { padding-left: 0; }
    .groups .number { text-align: right; white-space: nowrap; }
    .groups .total td { border-bottom: 0; font-weight: bold; }
    .signature { margin-top: 44pt; table-layout: fixed; }
    .signature td { padding-right: 24pt; }
    .signature div { border-top: 0.5pt solid #11181c; padding-top: 2pt; }

    .item { border-top: 0.5pt solid #87939a; padding: 10pt 0 12pt; }
    header + .item { border-top: 0; padding-top: 0; }
    .layout { table-layout: fixed; }
    .photo { width: 132pt; text-align: right; }
    .photo img { max-width: 120pt; max-height: 110pt; }
    .facts th { width: 84pt; padding: 1pt 0; }
    .facts td { padding: 1pt 0; }
    .identifier { font-family: Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace; font-weight: bold; }
    .status { margin-left: 6pt; padding: 1pt 5pt; background: #fce8e4; color: #b0301c; font-size: 9pt; }
    .documents { padding: 8pt 0; font-size: 0; }
    figure { display: inline-block; width: 50%; margin: 0; padding-right: 8pt; vertical-align: top; }
    figure img { display: block; max-width: 100%; max-height: 300pt; margin-top: 2pt; border: 0.5pt solid #c9d2d8; }
  `);
}
