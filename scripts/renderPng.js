const { Resvg } = require("@resvg/resvg-js");

module.exports = function renderPng(svg, { width, background }) {
  const options = {
    background,
    fitTo: { mode: "width", value: width },
    font: { loadSystemFonts: false },
  };
  return new Resvg(svg, options).render().asPng();
};
