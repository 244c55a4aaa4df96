import type {ServerResponse} from 'node:http';
import {mapToStandInUrl} from './standInUrl';

export interface StandInRequest {
  method: string;
  /** The host that the app addressed; null when the path was not mapped (`inspect:post --origin`). */
  host: string | null;
  /** The original path, without the query. */
  path: string;
  query: Record<string, string>;
  cookie: string | null;
  userAgent: string | null;
  referer: string | null;
  range: string | null;
}

export interface Route {
  hosts: readonly string[];
  pathPattern: RegExp;
  /** `pathGroups` are the capture groups of `pathPattern`. */
  respond(
    request: StandInRequest,
    response: ServerResponse,
    pathGroups: string[],
  ): void | Promise<void>;
}

const sendText = (
  response: ServerResponse,
  statusCode: number,
  contentType: string,
  body: string,
): void => {
  response.writeHead(statusCode, {
    'Content-Type': `${contentType}; charset=utf-8`,
    'Content-Length': Buffer.byteLength(body),
  });
  response.end(body);
};

export const sendHtml = (
  response: ServerResponse,
  html: string,
  statusCode = 200,
): void => sendText(response, statusCode, 'text/html', html);

export const sendJson = (response: ServerResponse, value: unknown): void =>
  sendText(response, 200, 'application/json', JSON.stringify(value));

export const sendRedirect = (response: ServerResponse, xUrl: string): void => {
  response.writeHead(302, {Location: mapToStandInUrl(xUrl, '')}).end();
};

export const sendNotFound = (response: ServerResponse): void =>
  sendHtml(response, '<!DOCTYPE html><title>Page not found / X</title>', 404);
