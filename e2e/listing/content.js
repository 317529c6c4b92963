/** The example data and captions of the store listing, by language. */
module.exports = {
  en: {
    circleNames: ["Maple Street", "Family"],
    taggedEntries: ["Strawberries", "Lemons", "Spinach"],
    rosaItems: ["Eggs", "Sourdough", { text: "3 avocados", note: "Ripe ones, please" }, "Oat milk"],
    mayaItems: ["Strawberries", "Cheddar", "Coffee beans"],
    captions: {
      home: "See who’s already going to the store",
      goLive: "Heading out? Tell your circle in seconds",
      checklist: "Every list in one cart, even with no signal",
      settle: "Settle up in a tap, or make it your treat",
    },
  },
  es: {
    circleNames: ["Vecinos", "Familia"],
    taggedEntries: ["fresas", "limones", "espinacas"],
    rosaItems: ["Huevos", "Pan integral", { text: "3 aguacates", note: "Bien maduros" }, "Leche"],
    mayaItems: ["Fresas", "Queso fresco", "Café"],
    captions: {
      home: "Mira quién ya va camino a la tienda",
      goLive: "¿Vas a salir? Avisa a tu círculo en segundos",
      checklist: "Un carrito para todos, aunque no haya señal",
      settle: "Haz cuentas con un toque, o invita tú",
    },
  },
};
