import { Stack } from '../../navigation/routes';
import { ProductEditorScreen } from './ProductEditorScreen';
import { ProductListScreen } from './ProductListScreen';
import { ProductScreen } from './ProductScreen';
import { strings } from './strings';

export const productScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Products"
      component={ProductListScreen}
      options={{ title: strings.products }}
    />
    <Stack.Screen name="Product" component={ProductScreen} options={{ title: strings.product }} />
    <Stack.Screen
      name="ProductEditor"
      component={ProductEditorScreen}
      options={({ route }) => ({
        title: route.params.product ? strings.editProduct : strings.newProduct,
      })}
    />
  </Stack.Group>
);
