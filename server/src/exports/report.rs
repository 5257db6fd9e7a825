//! A period's report, one sheet per section.

use rust_decimal::Decimal;

use super::billing::get_method_label;
use super::catalogues::get_unit_label;
use super::workbook::{Cell, WorkbookWriter};
use crate::http::ApiResult;
use crate::reports::models::{Report, ReportFigures};

const SECONDS_PER_HOUR: i64 = 3600;

pub fn write_report(report: Report, writer: &mut WorkbookWriter) -> ApiResult<()> {
    write_figures(&report, writer)?;

    let headers = [
        ("SKU", "رمز القطعة"),
        ("Part", "القطعة"),
        ("Unit", "الوحدة"),
        ("Quantity", "الكمية"),
        ("Cost", "التكلفة"),
    ];
    writer.add_sheet(("Parts usage", "استهلاك القطع"), &headers)?;
    for part in report.parts_usage {
        let name = writer
            .locale
            .select_text(None, part.name_ar)
            .unwrap_or(part.name);
        let unit = writer.translate_label(get_unit_label(part.unit));
        writer.add_row([
            part.sku.into(),
            name.into(),
            unit.into(),
            part.qty.into(),
            part.cost.into(),
        ])?;
    }

    let headers = [
        ("Technician", "الفني"),
        ("Jobs", "المهام"),
        ("Hours", "الساعات"),
    ];
    writer.add_sheet(("Technicians", "الفنيون"), &headers)?;
    for work in report.technicians {
        let hours = Decimal::from(work.worked_seconds) / Decimal::from(SECONDS_PER_HOUR);
        writer.add_row([
            work.display_name.into(),
            work.task_count.into(),
            Cell::Number(hours.round_dp(2)),
        ])?;
    }

    let headers = [
        ("Days overdue, from", "أيام التأخير من"),
        ("Days overdue, to", "أيام التأخير إلى"),
        ("Invoices", "الفواتير"),
        ("Balance", "المتبقي"),
    ];
    writer.add_sheet(("Receivables today", "المستحقات اليوم"), &headers)?;
    for group in report.receivables {
        let [min_days, max_days] =
            [group.min_days_overdue, group.max_days_overdue].map(|days| days.map(i64::from).into());
        writer.add_row([
            min_days,
            max_days,
            group.invoice_count.into(),
            group.amount.into(),
        ])?;
    }
    Ok(())
}

fn write_figures(report: &Report, writer: &mut WorkbookWriter) -> ApiResult<()> {
    let mut headers = vec![
        ("From", "من"),
        ("To", "إلى"),
        ("Revenue", "الإيرادات"),
        ("Tax", "الضريبة"),
        ("Collections", "التحصيل"),
    ];
    headers.extend(
        report
            .figures
            .collections_by_method
            .iter()
            .map(|total| get_method_label(total.method)),
    );
    headers.extend([
        ("Parts cost", "تكلفة القطع"),
        ("Parts margin", "هامش القطع"),
        ("Average invoice", "متوسط الفاتورة"),
        ("Approval rate, %", "نسبة الموافقة %"),
    ]);

    let summary_headers = [&[("Period", "الفترة")], &headers[..]].concat();
    writer.add_sheet(("Summary", "الملخص"), &summary_headers)?;
    for (label, figures) in [
        (("Selected", "المحددة"), &report.figures),
        (("Previous", "السابقة"), &report.previous),
    ] {
        let label = Cell::from(writer.translate_label(label));
        writer.add_row([label].into_iter().chain(list_figure_cells(figures)))?;
    }
    writer.add_sheet(("By period", "حسب الفترة"), &headers)?;
    report
        .series
        .iter()
        .try_for_each(|figures| writer.add_row(list_figure_cells(figures)))
}

fn list_figure_cells(figures: &ReportFigures) -> Vec<Cell> {
    let mut cells = vec![
        Cell::Date(figures.period.from),
        Cell::Date(figures.period.to),
    ];
    cells.extend([figures.revenue, figures.tax_collected, figures.collections].map(Cell::from));
    cells.extend(
        figures
            .collections_by_method
            .iter()
            .map(|total| total.amount.into()),
    );
    cells.extend([
        figures.parts_cost.into(),
        figures.parts_margin.into(),
        figures.average_invoice.into(),
        figures.approval_rate.into(),
    ]);
    cells
}
