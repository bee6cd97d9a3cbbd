name: Animal Kingdom
class: 11
examUnits: [Diversity in living world]
streams: [NEET, MHTCET]
topics:
  - key: non-chordates
    name: Body plans and non-chordates
    remedy: |-
      Students memorise examples without the body plan and then confuse flatworms, roundworms and annelids. Place each phylum by symmetry, germ layers, coelom and segmentation, and add one unique structure such as choanocytes, comb plates or the radula. Do not trust common names ending in 'fish'.
  - key: chordates
    name: Chordates
    remedy: |-
      Marks are lost by treating a shared feature, such as a four-chambered heart, as unique to one class. Learn the exceptions (crocodile, platypus, lamprey) and compare cartilaginous and bony fishes for operculum, scales, air bladder and fertilisation.
note: |-
  ### Body plans

  Sponges have cellular organisation. Cnidarians and ctenophores are diploblastic and radial. From flatworms onwards, animals are triploblastic: flatworms are **acoelomate**, roundworms **pseudocoelomate** and the rest **coelomate**.

  ### One clue for each phylum

  - Porifera: canal system and choanocytes.
  - Cnidaria: stinging cnidoblasts.
  - Ctenophora: eight rows of comb plates.
  - Platyhelminthes: flame cells.
  - Aschelminthes: complete gut with a muscular pharynx.
  - Annelida: metameres and nephridia.
  - Arthropoda: jointed appendages.
  - Mollusca: mantle and radula.
  - Echinodermata: water vascular system.
  - Hemichordata: proboscis, collar and trunk.

  ### Chordates

  All have a **notochord**, a dorsal hollow nerve cord, pharyngeal gill slits and a post-anal tail at some stage. In vertebrates, a vertebral column replaces the notochord. Cyclostomes lack jaws. Bony fishes have an operculum and an air bladder, which sharks lack. Birds and mammals are homoiothermous; feathers mark birds, while hair and mammary glands mark mammals.
formulas:
  - key: body-cavity
    name: Body cavity
    expression: 'A true coelom is a body cavity lined by mesoderm.'
    note: 'Flatworms have no cavity, and roundworms have a pseudocoelom.'
  - key: segmentation
    name: Segmentation
    expression: 'Annelids, arthropods and chordates show segmentation.'
    note: 'In metamerism at least some organs repeat along the body.'
  - key: echinoderm-symmetry
    name: Echinoderm symmetry
    expression: 'Adult echinoderms are radial, but their larvae are bilateral.'
    note: 'They are triploblastic coelomates with a water vascular system.'
  - key: notochord-in-protochordates
    name: Notochord in protochordates
    expression: 'Urochordates have a notochord only in the larval tail, while cephalochordates keep it from head to tail for life.'
    note: 'Examples are *Ascidia* and *Branchiostoma*, respectively.'
  - key: cartilaginous-fishes
    name: Cartilaginous fishes
    expression: 'Chondrichthyes have placoid scales and lack an operculum and an air bladder.'
    note: 'Males have claspers, and fertilisation is internal.'
  - key: heart-chambers
    name: Heart chambers
    expression: 'Fishes have two heart chambers, amphibians and most reptiles three, and birds and mammals four.'
    note: 'Crocodiles are reptiles with four chambers.'
questions:
  - key: radula-phylum
    topic: non-chordates
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A file-like rasping organ called the radula is characteristic of which phylum?
    options:
      - 'Annelida'
      - 'Echinodermata'
      - 'Arthropoda'
      - 'Mollusca'
    answer: 'D'
    solution: |-
      The radula lies in the mouth of molluscs such as *Pila* and scrapes food. Arthropods feed with jointed mouthparts instead.
  - key: unsegmented-worm
    topic: non-chordates
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An unsegmented worm has a complete gut. Its mesoderm occurs as scattered pouches and does not line the body cavity. Which animal could it be?
    options:
      - '*Balanoglossus*'
      - '*Fasciola*'
      - '*Ancylostoma*'
      - '*Hirudinaria*'
    answer: 'C'
    solution: |-
      The cavity is a pseudocoelom, found in Aschelminthes such as the hookworm *Ancylostoma*. *Fasciola* is acoelomate, while *Hirudinaria* and *Balanoglossus* have a true coelom.
  - key: rohu-and-dogfish
    topic: chordates
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which feature is present in *Labeo* but absent in *Scoliodon*?
    options:
      - 'Paired fins'
      - 'An air bladder'
      - 'Placoid scales'
      - 'Pelvic claspers'
    answer: 'B'
    solution: |-
      *Labeo* is a bony fish with an air bladder for buoyancy. Placoid scales and claspers belong to the cartilaginous *Scoliodon*, and both have paired fins.
  - key: notochord-in-larva
    topic: chordates
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A marine animal has a notochord only in the tail of its larva. Which animal is it?
    options:
      - '*Saccoglossus*'
      - '*Petromyzon*'
      - '*Branchiostoma*'
      - '*Ascidia*'
    answer: 'D'
    solution: |-
      A notochord confined to the larval tail defines urochordates such as *Ascidia*. In *Branchiostoma* it runs from head to tail throughout life. *Saccoglossus* has a stomochord.
  - key: match-excretory-organs
    topic: non-chordates
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each animal with its excretory structure.

      | Animal | Structure |
      | --- | --- |
      | P. *Taenia* | 1. Proboscis gland |
      | Q. *Nereis* | 2. Malpighian tubules |
      | R. *Locusta* | 3. Flame cells |
      | S. *Balanoglossus* | 4. Nephridia |
    options:
      - 'P-4, Q-3, R-2, S-1'
      - 'P-4, Q-3, R-1, S-2'
      - 'P-3, Q-4, R-2, S-1'
      - 'P-3, Q-4, R-1, S-2'
    answer: 'C'
    solution: |-
      Flatworms such as *Taenia* use flame cells, annelids such as *Nereis* use nephridia, insects use Malpighian tubules, and hemichordates use a proboscis gland.
  - key: starfish-body-plan
    topic: non-chordates
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** Adult starfishes are diploblastic animals.

      **Reason:** Adult starfishes are radially symmetrical.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'D'
    solution: |-
      Adult echinoderms are radial, but they are triploblastic and coelomate. Radial symmetry goes with two germ layers in cnidarians and ctenophores, not in echinoderms.
  - key: vertebrate-generalisations
    topic: chordates
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Which statements about living vertebrates are correct?

      I. Every animal with a four-chambered heart is homoiothermous.

      II. Some vertebrates have neither jaws nor paired fins.

      III. Some animals with mammary glands lay eggs.

      IV. In amphibians, the gut and the urinary and reproductive tracts open into one chamber.
    options:
      - 'I, III and IV only'
      - 'II and IV only'
      - 'II, III and IV only'
      - 'I, II and III only'
    answer: 'C'
    solution: |-
      The crocodile has four chambers but is poikilothermous, so I is false. Cyclostomes lack jaws and paired fins (II), the platypus lays eggs (III), and amphibians have a cloaca (IV).
  - key: filter-animals-by-characters
    topic: non-chordates
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Consider *Pheretima*, *Limulus*, *Pila*, *Ascaris*, *Apis*, *Balanoglossus*, *Pleurobrachia*, *Chaetopleura* and *Fasciola*.

      How many belong to phyla that are characterised by all three of these features: a true coelom, open circulation and an unsegmented body?
    options:
      - '2'
      - '3'
      - '4'
      - '5'
    answer: 'B'
    solution: |-
      A true coelom excludes *Ascaris*, *Pleurobrachia* and *Fasciola*. Open circulation excludes *Pheretima*. An unsegmented body excludes the arthropods *Limulus* and *Apis*. The molluscs *Pila* and *Chaetopleura* and the hemichordate *Balanoglossus* remain: three.
