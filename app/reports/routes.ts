import { InsightAppointmentsScreen } from '@/app/insights/insight-appointments-screen';
import { InsightClientsScreen } from '@/app/insights/insight-clients-screen';
import { InsightsScreen } from '@/app/insights/insights-screen';
import { ServiceProfitScreen } from '@/app/insights/service-profit-screen';

import { ReportScreen } from './report-screen';
import { ReportTransactionsScreen } from './report-transactions-screen';
import { ReportsScreen } from './reports-screen';

export const reportRoutes = {
  InsightAppointments: InsightAppointmentsScreen,
  InsightClients: InsightClientsScreen,
  Insights: InsightsScreen,
  Report: ReportScreen,
  Reports: ReportsScreen,
  ReportTransactions: ReportTransactionsScreen,
  ServiceProfit: ServiceProfitScreen,
};
