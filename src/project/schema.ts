import { z } from 'zod';
import { LIMITS } from '@/constants';

export const FORMAT_VERSION = 1;

const pixels = z.int().min(0);
const share = z.number().min(0).max(1);
const colour = z.string().regex(/^#[0-9a-f]{6}$/i);

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

const itemSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  order: z.int(),
  /** Relative to the app's image folder. Several items and projects may share a file. */
  assetPath: z.string(),
  /** Of the upright source, before `rotation`. */
  width: pixels.min(1),
  height: pixels.min(1),
  /** Clockwise. The image is rotated, then cropped, then trimmed. */
  rotation: z.literal([0, 90, 180, 270]),
  crop: z.object({ x: share, y: share, w: share, h: share }),
  trim: z.object({ top: pixels, right: pixels, bottom: pixels, left: pixels }),
  /** In canvas pixels. */
  overlapWithPrev: pixels,
  /** What rescaling rounded off the overlap, so that scaling back is exact. */
  overlapResidue: z.number().optional(),
  /** The state of the seam before this item. */
  seam: z.enum(['untouched', 'matched', 'doubtful', 'manual']),
});

const point = z.object({ x: z.number(), y: z.number() });
const rect = point.extend({ width: z.number(), height: z.number() });

const annotationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  type: z.enum([
    'text',
    'doodle',
    'arrow',
    'rect',
    'circle',
    'highlight',
    'redact',
  ]),
  geometry: z.object({
    /** In canvas pixels. */
    rect,
    /** A doodle's path, or an arrow's tail and tip, as shares of `rect`. */
    points: z.array(point),
    /** Text as it was wrapped. */
    lines: z.array(z.string()),
  }),
  color: colour,
  /** For text, its size. */
  strokeWidth: z.number().positive(),
  text: z.string().nullable(),
  redactMode: z.enum(['blur', 'pixelate']).nullable(),
  z: z.int(),
  /** The item that it moves with. */
  itemId: z.string(),
  /** Set while its content is cropped or trimmed away. */
  hidden: z.boolean(),
  /** What a redaction hides, in each source's own pixels. One `onBar` does not scroll with the page. */
  covers: z.array(
    z.object({ assetPath: z.string(), rect, onBar: z.boolean().optional() }),
  ),
});

export const projectSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  id: z.string(),
  name: projectNameSchema,
  layout: z.enum(['vertical', 'horizontal']),
  spacing: pixels.max(LIMITS.spacing),
  background: colour,
  borderWidth: pixels.max(LIMITS.borderWidth),
  borderColor: colour,
  cornerRadius: pixels.max(LIMITS.cornerRadius),
  frameStyle: z.enum(['none', 'light', 'dark']),
  source: z.enum(['photos', 'recording', 'web']),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Relative like `assetPath`; empty until the first thumbnail is drawn. */
  thumbnailPath: z.string(),
  items: z.array(itemSchema).min(1).max(LIMITS.maxItems),
  /** In `z` order. */
  annotations: z.array(annotationSchema),
  /** The fixed bars found on the first and the last item, in those items' pixels. */
  bars: z
    .object({ start: pixels, end: pixels, dropped: z.boolean() })
    .nullable(),
});

export const settingsSchema = z.object({
  defaultFormat: z.enum(['jpeg', 'png', 'heic', 'webp']),
  defaultQuality: z.int().min(LIMITS.minQuality).max(LIMITS.maxQuality),
  defaultSpacing: pixels.max(LIMITS.spacing),
});

export const ANNOTATION_TYPES = annotationSchema.shape.type.options;

export type Project = z.infer<typeof projectSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type Cover = Annotation['covers'][number];
export type RedactMode = NonNullable<Annotation['redactMode']>;
export type Settings = z.infer<typeof settingsSchema>;
export type ImageFormat = Settings['defaultFormat'];
export type Trim = Item['trim'];
export type Side = keyof Trim;

/** A stored image. */
export type Asset = Pick<Item, 'assetPath' | 'width' | 'height'>;

/** Every change to a project is one of these, so undo and autosave see them all. */
export type Edit = (project: Project) => Project;

export const DEFAULT_SETTINGS: Settings = {
  defaultFormat: 'png',
  defaultQuality: 90,
  defaultSpacing: 0,
};
