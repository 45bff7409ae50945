/**
 * The library needs native layout, and its own mock renders a modal inline. This one keeps what the
 * app relies on: a presented modal's content is rendered at the provider, outside the screen.
 */
import {
  createContext,
  Fragment,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  type SetStateAction,
} from "react";
import { ScrollView } from "react-native";

type Contents = Record<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<Contents>>>(() => {
  throw new Error("BottomSheetModal requires a BottomSheetModalProvider ancestor.");
});

export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const [contents, setContents] = useState<Contents>({});
  return (
    <PortalContext value={setContents}>
      {children}
      {Object.entries(contents).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  const id = useId();
  const setContents = use(PortalContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(
    ref,
    () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }),
    [],
  );

  useLayoutEffect(() => {
    setContents((contents) => ({ ...contents, [id]: isPresented && children }));
    return () => setContents((contents) => ({ ...contents, [id]: null }));
  }, [id, isPresented, children, setContents]);

  return null;
}

export const BottomSheetScrollView = ScrollView;

export function useBottomSheetInternal() {
  return null;
}
