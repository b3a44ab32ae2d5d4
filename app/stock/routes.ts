import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { AdjustmentEditorScreen } from './adjustment-editor-screen';
import { ClientStatementScreen } from './client-statement-screen';
import { DocumentDetailScreen } from './document-detail-screen';
import { DocumentEditorScreen } from './document-editor-screen';
import { DocumentListScreen } from './document-list-screen';
import { ProductCardScreen } from './product-card-screen';
import { ProductEditorScreen } from './product-editor-screen';
import { SettlementEditorScreen } from './settlement-editor-screen';

export const stockRoutes = {
  AdjustmentEditor: { screen: AdjustmentEditorScreen, options: EDITOR_OPTIONS },
  ClientStatement: ClientStatementScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentEditor: { screen: DocumentEditorScreen, options: EDITOR_OPTIONS },
  DocumentList: DocumentListScreen,
  ProductCard: ProductCardScreen,
  ProductEditor: { screen: ProductEditorScreen, options: EDITOR_OPTIONS },
  SettlementEditor: { screen: SettlementEditorScreen, options: EDITOR_OPTIONS },
};
