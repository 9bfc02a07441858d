export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const isErrorWithCode = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error;

/** Backing out of the system's picker rejects; a test gives it a file with `mockResolvedValueOnce`. */
export const pick = jest.fn(async () => {
  throw Object.assign(new Error('user canceled the document picker'), {
    code: errorCodes.OPERATION_CANCELED,
  });
});
