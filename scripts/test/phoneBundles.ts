// Exporting for the phones catches imports that only the web accepts.
import { phoneBundleBytes } from '../phoneBundleBytes';

for (const [phone, bytes] of Object.entries(await phoneBundleBytes())) {
  console.log(`${phone}: exported a bundle of ${(bytes / 1e6).toFixed(2)} MB`);
}
