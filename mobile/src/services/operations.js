/**
 * An operation describes one write for the offline queue, as plain JSON.
 *
 * @typedef {object} OperationInput
 * @property {string} kind Lets a screen find its own operations.
 * @property {string} [recordKey] Operations with the same key are sent in order.
 * @property {'post' | 'put' | 'patch'} [method] Defaults to 'post'.
 * @property {string} path
 * @property {object} [body] May hold `referToAttachment(index)` wherever a file key belongs.
 * @property {Array<import('./files').LocalFile & {purpose: string, fileKey?: string}>} [attachments]
 * @property {string[]} resources What to refetch once it is sent.
 * @property {{titleKey: string, subtitle?: string, editRoute?: string, editParams?: object}} display
 *   What the "Waiting to send" screen shows. Edit opens `editRoute` with an `operationId`.
 */

export function referToAttachment(index) {
  return { attachmentIndex: index };
}

/** Returns the operation's body with each attachment reference replaced by its file key. */
export function resolveBody({ body, attachments }) {
  const replaceReference = (_, value) => attachments[value?.attachmentIndex]?.fileKey ?? value;
  return body && JSON.parse(JSON.stringify(body, replaceReference));
}
