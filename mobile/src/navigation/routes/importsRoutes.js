import { ImportScreen } from "../../screens/office/ImportScreen";

export const importsRoutes = { Import: ImportScreen };
