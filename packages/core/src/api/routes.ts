import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { alertEndpoints } from './alerts';
import { billingEndpoints } from './billing';
import { categoryEndpoints } from './categories';
import { dishEndpoints } from './dishes';
import { inventoryEndpoints } from './inventory';
import { languageEndpoints } from './languages';
import { menuEndpoints } from './menu';
import { menuEditorEndpoints } from './menu-editor';
import { menuFileEndpoints } from './menu-files';
import { orderEndpoints } from './orders';
import { ratingEndpoints } from './ratings';
import { reportEndpoints } from './reports';
import { requestEndpoints } from './requests';
import { restaurantEndpoints } from './restaurant';
import { sessionEndpoints } from './sessions';
import { staffEndpoints } from './staff';
import { systemEndpoints } from './system';
import { tableEndpoints } from './tables';
import { timeSlotEndpoints } from './time-slots';

/** Every endpoint, by method and path. The app imports only its types, so zod stays out of the first load. */
export const API = {
  ...accountEndpoints,
  ...alertEndpoints,
  ...billingEndpoints,
  ...categoryEndpoints,
  ...dishEndpoints,
  ...inventoryEndpoints,
  ...languageEndpoints,
  ...menuEndpoints,
  ...menuEditorEndpoints,
  ...menuFileEndpoints,
  ...orderEndpoints,
  ...ratingEndpoints,
  ...reportEndpoints,
  ...requestEndpoints,
  ...restaurantEndpoints,
  ...sessionEndpoints,
  ...staffEndpoints,
  ...systemEndpoints,
  ...tableEndpoints,
  ...timeSlotEndpoints,
};

export type Api = typeof API;
export type Route = keyof Api;

type Schema<R extends Route, Part extends string> =
  Api[R] extends Record<Part, infer S extends z.ZodType> ? S : z.ZodUndefined;

/** A part of a request as the client writes it. */
export type Sent<R extends Route, Part extends 'body' | 'query'> = z.input<
  Schema<R, Part>
>;
/** The same part once the server has checked it. */
export type Received<R extends Route, Part extends 'body' | 'query'> = z.output<
  Schema<R, Part>
>;
export type Reply<R extends Route> = z.output<Schema<R, 'reply'>>;

export type ParamName<Path extends string> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParamName<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;
