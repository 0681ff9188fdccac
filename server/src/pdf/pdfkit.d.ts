// pdfkit accepts a font that fontkit has parsed, which @types/pdfkit does not declare.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(source: import('fontkit').Font, size: number): this;
  }
}
