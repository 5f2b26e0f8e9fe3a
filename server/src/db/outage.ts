/** Class 08 is a lost connection; 57P a server that is stopping or starting; 53300 a full one. */
const SQL_STATE = /^(08(?!P01)|57P|53300)/;
const NETWORK = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these no code. */
const DRIVER = /^(Connection terminated|timeout exceeded when|Client has encountered a connection)/;

/** Whether an error, or what caused it, says that the database can't be reached just now. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message, cause } = error as NodeJS.ErrnoException;
  // Without a system call, ECONNRESET is a client that hung up in mid-request.
  if (syscall && NETWORK.test(code)) return true;
  // The socket file of a local server is gone while that server is down.
  if (syscall === 'connect' || SQL_STATE.test(code) || DRIVER.test(message)) return true;
  return [cause, ...(error instanceof AggregateError ? error.errors : [])].some(isOutage);
}
