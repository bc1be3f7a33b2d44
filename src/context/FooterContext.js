// How tall the pinned footer of the screen in view is, so that a toast can clear it.
import {createContext, useContext, useState} from 'react';

const HeightContext = createContext(0);
const ReportContext = createContext(null);

export const FooterProvider = ({children}) => {
  const [height, setHeight] = useState(0);
  return (
    <ReportContext value={setHeight}>
      <HeightContext value={height}>{children}</HeightContext>
    </ReportContext>
  );
};

export const useFooterHeight = () => useContext(HeightContext);
export const useFooterReport = () => useContext(ReportContext);
