import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useServices } from '../../contexts/ServicesContext.js';
import { useImporter } from '../../hooks/stageStores.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';

/** Says why files of the last import were refused, one file at a time. */
export function ImportErrors({ style }) {
  const { importer } = useServices();
  const errors = useImporter((state) => state.errors);
  if (errors.length === 0) return null;

  const label = errors.length === 1 ? 'Dismiss' : `${errors.length - 1} more`;
  return (
    <Banner tone="error" icon={TriangleAlert} message={errors[0].userMessage} style={style}>
      <Button variant="link" label={label} onPress={() => importer.dismissFirstError()} />
    </Banner>
  );
}
