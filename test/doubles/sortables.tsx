import { createContext, use } from 'react';

const ItemContext = createContext(null);

function Grid({ data, keyExtractor, renderItem }) {
  return data.map((item, index) => (
    <ItemContext key={keyExtractor(item)} value={{ activationAnimationProgress: { get: () => 0 } }}>
      {renderItem({ item, index })}
    </ItemContext>
  ));
}

/** The library needs worklets, which do not run in Jest. `e2e/favorites.spec.ts` drags a real row. */
export const sortables = {
  __esModule: true,
  default: { Grid, Handle: ({ children }) => children },
  useItemContext: () => use(ItemContext),
};
