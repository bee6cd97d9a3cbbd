name: Structural Organisation in Animals
class: 11
examUnits: [Structural organisation in animals and plants]
streams: [NEET, MHTCET]
topics:
  - key: frog
    name: Organ systems of the frog
    remedy: |-
      Students carry human anatomy over to the frog. List the differences: three heart chambers, nucleated red cells, a renal portal system, ten pairs of cranial nerves and a cloaca. Trace sperm through the kidney to see why the male's ureter is a urinogenital duct.
  - key: tissues-and-cockroach
    name: Animal tissues and the cockroach
    remedy: |-
      Tendons are confused with ligaments, and the three cell junctions with one another. Link each tissue to the job that it does before learning where it occurs. For the cockroach, draw the gut in order and remember that tracheae, not blood, deliver oxygen.
note: |-
  ### Tissues

  - **Epithelium** covers and lines: squamous for diffusion, cuboidal and columnar for secretion and absorption, and compound for protection.
  - **Connective tissue** has cells in a matrix, as in tendon, cartilage, bone and blood.
  - **Muscle** is skeletal, smooth or cardiac.
  - **Neural tissue** contains neurons and neuroglia.

  ### Frog

  The frog is poikilothermous and ureotelic. The adult breathes through its skin in water, and through skin, buccal cavity and lungs on land. Its heart has two atria and one ventricle, and it has both hepatic and renal portal systems. Males have vocal sacs and copulatory pads. Sperm pass through the kidney, whereas the female's oviducts and ureters open separately into the cloaca. Fertilisation is external.

  ### Cockroach

  Food passes through the crop, gizzard, midgut and hindgut. Circulation is open, tracheae carry air to the tissues, and Malpighian tubules excrete uric acid. Only males have anal styles.
formulas:
  - key: frog-heart
    name: Frog heart
    expression: 'The frog''s heart has two atria and one ventricle.'
    note: 'The sinus venosus joins the right atrium, and the ventricle opens into the conus arteriosus.'
  - key: frog-respiration
    name: Frog respiration
    expression: 'An adult frog respires through its skin in water and during dormancy.'
    note: 'On land it also uses the buccal cavity and lungs.'
  - key: path-of-sperm-in-the-frog
    name: Path of sperm in the frog
    expression: 'Sperm pass through the vasa efferentia, Bidder''s canal, urinogenital duct and cloaca.'
    note: 'Bidder''s canal lies in the kidney.'
  - key: cell-junctions
    name: Cell junctions
    expression: 'Tight junctions stop leakage, adhering junctions bind cells and gap junctions connect their cytoplasm.'
    note: 'Gap junctions let cardiac muscle cells contract together.'
  - key: tendons-and-ligaments
    name: Tendons and ligaments
    expression: 'Tendons join muscle to bone, and ligaments join bone to bone.'
    note: 'Both are dense regular connective tissue.'
  - key: cockroach-gut
    name: Cockroach gut
    expression: 'Gastric caeca lie at the start of the midgut and Malpighian tubules at its end.'
    note: 'The caeca secrete digestive juice; the tubules are excretory.'
questions:
  - key: hibernating-frog
    topic: frog
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Through which surface does a hibernating frog exchange gases?
    options:
      - 'Lungs'
      - 'Skin'
      - 'Gills'
      - 'Buccal lining'
    answer: 'B'
    solution: |-
      During hibernation and aestivation, gas exchange is cutaneous. The lungs and buccal lining are used by an active frog on land, and only the tadpole has gills.
  - key: sexing-a-frog
    topic: frog
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which external feature shows that an adult frog is male?
    options:
      - 'A pad on the first digit of the forelimb'
      - 'A tympanum on each side behind the eye'
      - 'A web between the digits of the hindlimb'
      - 'A nictitating membrane over each of the eyes'
    answer: 'A'
    solution: |-
      Males have a copulatory pad on the first digit of each forelimb, as well as vocal sacs. Both sexes have webbed feet, tympana and nictitating membranes.
  - key: dye-between-cells
    topic: tissues-and-cockroach
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A small dye molecule that cannot cross a lipid bilayer is injected into one animal epithelial cell. It soon appears in the cytoplasm of neighbouring cells. Through what did it pass?
    options:
      - 'Tight junctions'
      - 'Plasmodesmata'
      - 'Adhering junctions'
      - 'Gap junctions'
    answer: 'D'
    solution: |-
      Gap junctions connect the cytoplasm of adjoining animal cells. Tight junctions stop leakage between cells, adhering junctions bind them, and plasmodesmata occur in plants.
  - key: cockroach-gut-plates
    topic: tissues-and-cockroach
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A part of the cockroach gut has thick circular muscle and six chitinous plates. What is its main function?
    options:
      - 'Storing swallowed food'
      - 'Removing nitrogenous waste'
      - 'Grinding food particles'
      - 'Secreting digestive juice'
    answer: 'C'
    solution: |-
      This is the gizzard, whose chitinous teeth grind food. The crop stores food, the gastric caeca secrete digestive juice, and Malpighian tubules remove waste.
  - key: frog-sperm-route
    topic: frog
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Which route do sperm take after leaving the testis of a frog?
    options:
      - 'Vasa efferentia, urinogenital duct, Bidder''s canal, cloaca'
      - 'Bidder''s canal, vasa efferentia, urinogenital duct, cloaca'
      - 'Vasa efferentia, Bidder''s canal, urinogenital duct, cloaca'
      - 'Vasa efferentia, Bidder''s canal, urinary bladder, rectum'
    answer: 'C'
    solution: |-
      The vasa efferentia leave the testis, enter the kidney and open into Bidder's canal. This leads to the urinogenital duct, which opens into the cloaca.
  - key: match-epithelia
    topic: tissues-and-cockroach
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each epithelium with a site where it occurs.

      | Epithelium | Site |
      | --- | --- |
      | P. Simple squamous | 1. Buccal cavity |
      | Q. Brush-bordered cuboidal | 2. Proximal tubule |
      | R. Ciliated | 3. Lung alveoli |
      | S. Compound | 4. Fallopian tube |
    options:
      - 'P-1, Q-4, R-2, S-3'
      - 'P-1, Q-2, R-4, S-3'
      - 'P-3, Q-2, R-4, S-1'
      - 'P-3, Q-4, R-2, S-1'
    answer: 'C'
    solution: |-
      Thin squamous cells allow diffusion in the alveoli. Microvilli aid reabsorption in the proximal tubule, cilia move the ovum along the fallopian tube, and compound epithelium protects the buccal cavity.
  - key: frog-and-human
    topic: frog
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which features are found in an adult frog but not in an adult human?

      I. A hepatic portal system

      II. A renal portal system

      III. Nuclei in mature red blood cells

      IV. Urea as the main nitrogenous waste

      V. A sinus venosus as a separate chamber
    options:
      - 'II, IV and V only'
      - 'I, II and III only'
      - 'II, III and V only'
      - 'III and V only'
    answer: 'C'
    solution: |-
      Both have a hepatic portal system, and both are ureotelic. Only the frog has a renal portal system, nucleated mature red cells and a separate sinus venosus.
  - key: frog-tracer-route
    topic: frog
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A labelled red cell leaves a frog's hindlimb by the renal portal vein. It later takes up oxygen in a lung and returns to the heart. On the shortest such route, in which order does it first enter these structures?

      P. Conus arteriosus

      Q. Kidney

      R. Left atrium

      S. Sinus venosus

      T. Ventricle
    options:
      - 'Q, S, R, T, P'
      - 'Q, S, T, P, R'
      - 'Q, P, T, S, R'
      - 'S, T, P, Q, R'
    answer: 'B'
    solution: |-
      A portal vein ends in a second organ, so the cell reaches the kidney before the heart. The vena cava takes it to the sinus venosus, then the right atrium and the single ventricle. It leaves by the conus arteriosus and returns from the lung to the left atrium. The sinus venosus does not open into the left atrium.
