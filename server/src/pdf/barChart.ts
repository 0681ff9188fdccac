import { getLocale } from '../values/language.js';
import { drawRule, type Band, type Layout } from './bands.js';
import type { PdfBarChart } from './definition.js';
import { drawLines, measureText, wrapText } from './text.js';
import { colors, pageMargin, textStyles } from './theme.js';

const plotHeight = 130;
const legendHeight = 22;
const axisWidth = 56;
const maxBarWidth = 26;
const labelStyle = textStyles.note;

function getSeriesColor(seriesIndex: number): string {
  return seriesIndex === 0 ? colors.primary : colors.secondarySeries;
}

/** Round tick values, at whole-number steps, that span zero and every value. */
function getTicks(values: number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(1, ...values);
  const unroundedStep = Math.max(1, (maximum - minimum) / 5);
  const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= unroundedStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

function drawLegend({ document }: Layout, seriesNames: string[], y: number): void {
  let x = pageMargin + axisWidth;
  for (const [index, name] of seriesNames.entries()) {
    const width = measureText(document, name, labelStyle);
    document.circle(x + 3, y + 6, 3).fill(getSeriesColor(index));
    drawLines(document, [name], labelStyle, { x: x + 10, y, width });
    x += width + 24;
  }
}

export function createBarChartBand(layout: Layout, chart: PdfBarChart): Band {
  const { document, language, contentWidth } = layout;
  const ticks = getTicks(chart.groups.flatMap((group) => group.values));
  const maximum = Math.max(...ticks);
  const scale = plotHeight / (maximum - Math.min(...ticks));
  const groupWidth = (contentWidth - axisWidth) / chart.groups.length;
  const barWidth = Math.min(maxBarWidth, (groupWidth * 0.7) / chart.seriesNames.length);
  const groups = chart.groups.map(({ label, values }) => ({
    values,
    labelLines: wrapText(document, label, labelStyle, groupWidth - 10).slice(0, 4),
  }));
  const labelHeight = Math.max(1, ...groups.map((group) => group.labelLines.length)) * labelStyle.lineHeight;

  function drawAt(y: number): void {
    const toY = (value: number): number => y + legendHeight + (maximum - value) * scale;
    if (chart.seriesNames.length > 1) drawLegend(layout, chart.seriesNames, y);
    for (const tick of ticks) {
      drawRule(layout, toY(tick));
      const box = { x: pageMargin, y: toY(tick) - labelStyle.lineHeight, width: axisWidth };
      drawLines(document, [tick.toLocaleString(getLocale(language)) + chart.tickSuffix], labelStyle, box);
    }
    for (const [groupIndex, { values, labelLines }] of groups.entries()) {
      const x = pageMargin + axisWidth + groupIndex * groupWidth;
      const firstBarX = x + (groupWidth - barWidth * values.length) / 2;
      for (const [seriesIndex, value] of values.entries()) {
        document
          .rect(firstBarX + seriesIndex * barWidth, toY(0), barWidth - 1, -value * scale)
          .fill(getSeriesColor(seriesIndex));
      }
      const labelY = y + legendHeight + plotHeight + 4;
      drawLines(document, labelLines, labelStyle, { x, y: labelY, width: groupWidth, align: 'center' });
    }
  }
  return { height: legendHeight + plotHeight + 4 + labelHeight, drawAt };
}
