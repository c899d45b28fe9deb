import type { ImportOptions, ImportReport, Merchant, Settings, SheetField } from '@field-agent/contract';
import { toPoint } from '@field-agent/domain';
import { settleDateOrder, settleDecimalMark } from './conventions.ts';
import { areSwapped, type Axes } from './coordinates.ts';
import { countryFinder, countryName, countryOfSheet, localeOf } from './countries.ts';
import { momentReader } from './dates.ts';
import { SheetFault } from './faults.ts';
import { groupRows, type RowGroup } from './group-rows.ts';
import { type Layout, layOut, type Mapping, type MappingSources } from './layout.ts';
import { type Limits, readGrids } from './read-file.ts';
import { type OrderBatch, orderReader } from './read-order.ts';
import { scheduleReader } from './schedule.ts';
import type { Geography } from './stops.ts';

export type SheetRequest = MappingSources & {
  bytes: Uint8Array;
  limits: Limits;
  options: ImportOptions;
  settings: Settings;
  merchants: Merchant[];
  today: string;
};

export type SheetSummary = Pick<ImportReport, 'columns' | 'sheets' | 'notes' | 'questions'> & {
  mapping: Mapping;
  /** 0 while a question is open. */
  orderCount: number;
};

export type Sheet = { summary: SheetSummary; nextOrders(count: number): OrderBatch };

export async function readSheet(request: SheetRequest): Promise<Sheet> {
  const { options, settings, merchants } = request;
  const grids = await readGrids(request.bytes, request.limits);
  const sheets = grids.map(({ name }) => name).filter(Boolean);
  const layouts = grids
    .filter(({ name }) => !name || name === (options.sheet ?? name))
    .map((grid) => layOut(grid, request));
  const withOrders = layouts.filter((each) => hasPlaces(each) && each.rows.length > 0);
  const withHeaders = withOrders.filter(({ hasHeader }) => hasHeader);
  const candidates = withHeaders.length > 0 ? withHeaders : withOrders;
  const layout = candidates[0] ?? layouts.sort((a, b) => b.rows.length - a.rows.length)[0];
  if (!layout) {
    throw new SheetFault(sheets.length > 0 ? `The workbook's sheets are: ${sheets.join(', ')}` : 'The file is empty');
  }

  const { rows, columns, mapping, isShopExport } = layout;
  const { geography, notes: placeNotes } = settleGeography(layout, request);
  const dates = settleDateOrder(rows, geography.region, options);
  const decimals = settleDecimalMark(rows, { ...settings, region: geography.region }, options);
  const questions = [whichSheet(candidates), whichAddress(layout), dates.question, decimals.question].filter(
    (each) => !!each,
  );
  const groups = questions.length === 0 ? groupRows(rows) : [];
  const defaultDay = options.day ?? request.today;
  const readMoments = momentReader(dates.value, localeOf(settings.region));
  const read = orderReader({
    ...geography,
    settings,
    options,
    merchants,
    isShopExport,
    decimalMark: decimals.value,
    readSchedule: scheduleReader({ timeZone: settings.timeZone, defaultDay, readMoments }),
  });
  const notes = [...layoutNotes(layout, groups, defaultDay), ...placeNotes, dates.note, decimals.note];
  return {
    summary: {
      columns,
      sheets,
      mapping,
      questions,
      notes: notes.flatMap((note) => note || []),
      orderCount: groups.length,
    },
    nextOrders: inBatches(groups, read),
  };
}

/** Lets go of rows once they are read, which gives their memory back while the import runs. */
function inBatches(groups: RowGroup[], read: (batch: RowGroup[]) => OrderBatch): Sheet['nextOrders'] {
  const unread = groups.toReversed();
  return (count) => read(unread.splice(Math.max(0, unread.length - count)).reverse());
}

type Question = ImportReport['questions'][number] | undefined;

function has({ columns }: Layout, field: SheetField): boolean {
  return columns.some((column) => column.field === field);
}

function hasPlaces(layout: Layout): boolean {
  return has(layout, 'address') || has(layout, 'mapLink') || (has(layout, 'dropLat') && has(layout, 'dropLng'));
}

function whichSheet(candidates: Layout[]): Question {
  const names = candidates.map(({ sheetName }) => sheetName).join(', ');
  return candidates.length > 1 ? { field: 'sheet', message: `Several sheets hold orders: ${names}.` } : undefined;
}

function whichAddress(layout: Layout): Question {
  const message = 'The delivery address is missing: no column is known to hold it.';
  return hasPlaces(layout) ? undefined : { field: 'columns', message };
}

function layoutNotes(layout: Layout, groups: RowGroup[], defaultDay: string): (string | false)[] {
  // A workbook's failed formula reads as an empty cell, so a gap in one of these columns is worth a word.
  const gaps = (field: SheetField, outcome: string): string | false => {
    const isEmpty = ({ rows }: RowGroup): boolean => !rows.some((row) => row.text(field) || row.isTotal());
    const [first, ...others] = has(layout, field) ? groups.filter(isEmpty) : [];
    const more = others.length > 0 ? ` and ${others.length} more` : '';
    return !!first && `The ${field} is empty in row ${first.rows[0].number}${more}, so ${outcome}.`;
  };
  const unused = layout.columns.filter(({ field, sample }) => field === 'ignore' && sample);
  return [
    layout.isRemembered && 'The columns are read as they were last corrected.',
    !layout.hasHeader &&
      `The sheet has no header. Its orders start in row ${layout.rows[0]?.number}; check the columns.`,
    !layout.hasHeader && unused.length > 0 && `Not used: ${unused.map(({ name }) => name).join(', ')}.`,
    layout.rows.length === 0 && 'The sheet has no rows below its header.',
    gaps('date', `the day is ${defaultDay}`),
    gaps('fee', 'the fee for all rows applies'),
  ];
}

function settleGeography(layout: Layout, request: SheetRequest): { geography: Geography; notes: string[] } {
  const { options, settings, merchants } = request;
  const notes: string[] = [];
  const findCountry = countryFinder(settings.region);
  const region = countryOfSheet(layout.rows, findCountry) ?? settings.region;
  if (region !== settings.region) notes.push(`Phone numbers are read for the sheet's country: ${countryName(region)}.`);

  const places = [{ lat: options.pickupLat ?? null, lng: options.pickupLng ?? null }, ...merchants];
  const home = places.map(({ lat, lng }) => toPoint(lat, lng)).find(Boolean) ?? null;
  function settleAxes(axes: Axes): Axes {
    if (!axes.every((field) => has(layout, field)) || !areSwapped(layout.rows, axes, home)) return axes;
    const [lat, lng] = axes.map((field) => layout.rows[0]?.columnName(field));
    notes.push(`The columns "${lat}" and "${lng}" are swapped, so each is read as the other.`);
    return [axes[1], axes[0]];
  }
  const [dropAxes, pickupAxes] = [settleAxes(['dropLat', 'dropLng']), settleAxes(['pickupLat', 'pickupLng'])];
  return { geography: { region, findCountry, dropAxes, pickupAxes }, notes };
}
