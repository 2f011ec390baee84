import { CountrySheet } from '~/components/countries/CountrySheet';

export default function CountriesRoute() {
  return <CountrySheet />;
}
