import {
  DELEGATE,
  MAPLE_GROVE_SCHOOL,
  OKAFOR_FAMILY,
  RIVERSIDE_SCHOOL,
  SHAH_FAMILY,
  TORRES_FAMILY,
} from "../../../dev/demo/demoData";

export const DEMO_ROSTER = {
  delegateName: DELEGATE.name,
  openSchoolName: MAPLE_GROVE_SCHOOL.name,
  closedSchoolName: RIVERSIDE_SCHOOL.name,
  singleChildFamily: TORRES_FAMILY,
  groupFamily: OKAFOR_FAMILY,
  closedSchoolFamily: SHAH_FAMILY,
};

function createFamily(parentName, firstNames) {
  const children = firstNames.map((firstName, index) => ({
    firstName,
    lastInitial: "M",
    classLabel: index % 3 === 0 ? "Preescolar bilingüe, salón 12" : `${index}.º B`,
  }));
  return { parent: { name: parentName }, children };
}

export const LONG_ROSTER = {
  delegateName: "María del Rosario Álvarez Villaseñor",
  openSchoolName: "Escuela Primaria Bilingüe Sor Juana Inés de la Cruz",
  closedSchoolName: "Academia Internacional Presidente Benito Juárez",
  singleChildFamily: createFamily("Guadalupe Montemayor Castellanos", ["María Guadalupe"]),
  groupFamily: createFamily("Francisco Javier Maldonado Echeverría", [
    "Maximiliano",
    "Ana Valentina",
    "Juan Sebastián",
    "Xóchitl",
    "Cuauhtémoc",
    "María Fernanda",
    "José Alejandro",
    "Esperanza",
    "Bartolomé",
    "Inmaculada",
  ]),
  closedSchoolFamily: createFamily("Concepción Manzanares de la Fuente", [
    "Cristóbal Emiliano",
    "Alejandra Montserrat",
  ]),
};
