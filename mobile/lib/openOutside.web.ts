/** Browsers allow a new tab only during a tap, so it opens first and gets its address later. */
export async function openOutside(findUrl: () => Promise<string>): Promise<void> {
  const tab = window.open();
  if (!tab) throw new Error('Your browser blocked the page. Allow pop-ups here and try again.');
  tab.opener = null;
  try {
    tab.location.href = await findUrl();
  } catch (error) {
    tab.close();
    throw error;
  }
}
