import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Icon, RowCard, Sheet } from '@/components/ui';
import { palette } from '@/constants';

const CREDITS = [
  {
    title: 'GeoNames',
    subtitle: 'Places, regions and US postcodes, repacked for search',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'CC BY 4.0',
    subtitle: 'The licence of the GeoNames data',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { title: '© Mapbox', subtitle: 'Map tiles', url: 'https://www.mapbox.com/about/maps' },
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Map data, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'timezone-boundary-builder',
    subtitle: 'Time zone borders, through tz-lookup (CC0)',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    title: 'country-to-currency',
    subtitle: 'Each country’s currency (MIT)',
    url: 'https://github.com/thiagodp/country-to-currency',
  },
];

interface Props {
  open: boolean;
  onClose: () => void;
}

export function CreditsSheet({ open, onClose }: Props): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} icon="earth" title="Data credits">
      {CREDITS.map(({ url, ...words }) => (
        <RowCard
          key={url}
          {...words}
          right={<Icon name="open-in-new" color={palette.muted} />}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </Sheet>
  );
}
