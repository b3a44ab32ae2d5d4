import { ReportScreen } from './report-screen';
import { ReportTransactionsScreen } from './report-transactions-screen';
import { ReportsScreen } from './reports-screen';

export const reportRoutes = {
  Report: ReportScreen,
  Reports: ReportsScreen,
  ReportTransactions: ReportTransactionsScreen,
};
